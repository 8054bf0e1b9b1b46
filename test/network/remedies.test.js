import { getRemedies } from "../../src/network/remedies";

it.each([
  [{ kind: "headset" }, "osc address streaming network vpn"],
  [{ kind: "pc" }, "osc address firewall network vpn"],
  [
    { kind: "pc", isIos: true },
    "osc address localNetwork firewall network vpn",
  ],
  [{ kind: "pc", hasAddressWarning: true }, "address network osc firewall vpn"],
  [{ kind: "pc", isGameFound: true }, "firewall vpn osc address network"],
])("orders the remedies for %j", (facts, expected) => {
  expect(getRemedies(facts).join(" ")).toBe(expected);
});
