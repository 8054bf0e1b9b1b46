import { setTimeout as delay } from "node:timers/promises";
import vm from "node:vm";

// The Jest preset replaces the global fetch with one that sends nothing.
export const nodeFetch = vm.runInThisContext("fetch");

/** Polls `predicate` on real timers. The test's own timeout bounds the wait. */
export async function waitUntil(predicate) {
  while (!predicate()) {
    await delay(5, undefined, { ref: false });
  }
}
