import ipaddr from "ipaddr.js";
import Joi from "joi";

const NON_UNICAST_RANGES = ["unspecified", "multicast", "broadcast"];
const MAX_PORT = 65535;

// The codes are Joi's own, because registering custom messages slows the launch.
function validateIp(ip, helpers) {
  if (!ipaddr.IPv4.isValidFourPartDecimal(ip)) {
    return helpers.error("string.ipVersion", {
      version: ["ipv4"],
      cidr: "forbidden",
    });
  }
  if (NON_UNICAST_RANGES.includes(ipaddr.IPv4.parse(ip).range())) {
    return helpers.error("any.invalid");
  }
  return ip;
}

/** The IPv4 address of one device, in dotted decimal with no leading zeros. */
export const ipSchema = Joi.string().custom(validateIp);

export const portSchema = Joi.number().strict().integer().min(1).max(MAX_PORT);
