import ipaddr from "ipaddr.js";

import { isOversized, MAX_TARGET_LABEL_LENGTH } from "../constants/limits";
import { ipSchema, portSchema } from "./address-schemas";
import { normalizeAddressText } from "./normalize-address-text";

const DIGITS = /^\d+$/;
// European number pads offer a comma, and some keyboards add a space after it.
const OCTET_SEPARATOR = /[.,、] ?/;
const BRACKETED_HOST = /^\[(.*)\](?::\d*)?$/;

function parsePortField(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const digits = normalizeAddressText(text);
  const port = Number(digits);
  if (!DIGITS.test(digits) || portSchema.validate(port).error) {
    return { error: "invalid" };
  }
  return { port };
}

function parseIpv4(host) {
  const octets = host.split(OCTET_SEPARATOR);
  if (octets.length !== 4 || !octets.every((octet) => DIGITS.test(octet))) {
    return { error: "format" };
  }
  // Native socket APIs read an octet with a leading zero as octal.
  const ip = octets.map(Number).join(".");
  const { error } = ipSchema.validate(ip);
  if (error) {
    const [{ type }] = error.details;
    return { error: type === "any.invalid" ? "notUnicast" : "range" };
  }
  return { ip };
}

function parseIpField(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const address = normalizeAddressText(text);
  if (address === "") {
    return { error: "required" };
  }
  if (ipaddr.IPv6.isValid(address.replace(BRACKETED_HOST, "$1"))) {
    return { error: "ipv6" };
  }

  const colonIndex = address.indexOf(":");
  if (colonIndex === -1) {
    return parseIpv4(address);
  }
  const { ip, error } = parseIpv4(address.slice(0, colonIndex).trim());
  if (error) {
    return { error };
  }
  const { port } = parsePortField(address.slice(colonIndex + 1));
  return port ? { ip, port } : { error: "embeddedPort" };
}

/** Returns `{ ip, port }` if the IP field holds a valid `ip:port`, or null. */
export function parseAddressWithPort(text) {
  const { ip, port } = parseIpField(text);
  return port ? { ip, port } : null;
}

export function parseLabelField(text) {
  if (isOversized(text)) {
    return { error: "oversized" };
  }
  const label = text.trim();
  if (label.length > MAX_TARGET_LABEL_LENGTH) {
    return { error: "tooLong" };
  }
  return { label };
}

/**
 * Parses the raw text of the Connect form. A port in the IP field (`ip:port`)
 * overrides the port field.
 *
 * Returns `{ target, errors }`. `errors` maps each invalid field to an error
 * code, and `target` is null unless `errors` is empty.
 */
export function parseTargetForm({ ip, port, label }) {
  const ipResult = parseIpField(ip);
  const portResult = ipResult.port ? ipResult : parsePortField(port);
  const labelResult = parseLabelField(label);

  const errors = Object.fromEntries(
    Object.entries({
      ip: ipResult.error,
      port: portResult.error,
      label: labelResult.error,
    }).filter(([, errorCode]) => errorCode),
  );
  if (Object.keys(errors).length > 0) {
    return { target: null, errors };
  }
  const target = {
    ip: ipResult.ip,
    port: portResult.port,
    label: labelResult.label || ipResult.ip,
  };
  return { target, errors };
}
