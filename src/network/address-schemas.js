import ipaddr from "ipaddr.js";
import Joi from "joi";

const NON_UNICAST_RANGES = ["unspecified", "multicast", "broadcast"];
const MAX_PORT = 65535;

function validateIp(ip, helpers) {
  if (!ipaddr.IPv4.isValidFourPartDecimal(ip)) {
    return helpers.error("ip.invalid");
  }
  if (NON_UNICAST_RANGES.includes(ipaddr.IPv4.parse(ip).range())) {
    return helpers.error("ip.notUnicast");
  }
  return ip;
}

/** The IPv4 address of one device, in dotted decimal with no leading zeros. */
export const ipSchema = Joi.string().custom(validateIp).messages({
  "ip.invalid": "{{#label}} must be a canonical IPv4 address, got {{#value}}",
  "ip.notUnicast": "{{#label}} must be a unicast address, got {{#value}}",
});

export const portSchema = Joi.number().strict().integer().min(1).max(MAX_PORT);
