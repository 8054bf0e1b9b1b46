import { Buffer } from "node:buffer";
import { Platform } from "react-native";

/**
 * Stands in for NativeModules.UdpSockets, beneath react-native-udp's real
 * JavaScript. The Jest setup installs one instance; call reset() before a test.
 */
export function createFakeUdpNativeModule() {
  let nextOutcomes = {};
  let stalledCalls = [];

  // Runs succeed in a microtask, unless the test has scripted another outcome.
  function answerCall(methodName, callback, succeed) {
    const { errorMessage, isStalled } = nextOutcomes[methodName] ?? {};
    delete nextOutcomes[methodName];
    if (isStalled) {
      stalledCalls.push(succeed);
    } else if (errorMessage) {
      Promise.resolve().then(() => callback(createNativeError(errorMessage)));
    } else {
      Promise.resolve().then(succeed);
    }
  }

  const nativeModule = {
    // { bytes, ip, port, socketId } for each send that succeeded.
    sentDatagrams: [],
    sendCallCount: 0,
    openSocketIds: new Set(),

    reset() {
      nextOutcomes = {};
      stalledCalls = [];
      nativeModule.sentDatagrams = [];
      nativeModule.sendCallCount = 0;
      nativeModule.openSocketIds.clear();
    },
    // methodName is "bind", "send" or "close".
    failNextCall(methodName, errorMessage = "Network is unreachable") {
      nextOutcomes[methodName] = { errorMessage };
    },
    stallNextCall(methodName) {
      nextOutcomes[methodName] = { isStalled: true };
    },
    completeStalledCalls() {
      stalledCalls.splice(0).forEach((succeed) => succeed());
    },

    createSocket(socketId) {
      nativeModule.openSocketIds.add(socketId);
    },
    bind(socketId, port, address, options, callback) {
      answerCall("bind", callback, () => callback(null, { address, port }));
    },
    send(socketId, base64, port, ip, callback) {
      nativeModule.sendCallCount += 1;
      answerCall("send", callback, () => {
        if (!nativeModule.openSocketIds.has(socketId)) {
          callback(createNativeError(`no client found with id ${socketId}`));
          return;
        }
        const bytes = Buffer.from(base64, "base64");
        nativeModule.sentDatagrams.push({ bytes, ip, port, socketId });
        callback();
      });
    },
    close(socketId, callback) {
      nativeModule.openSocketIds.delete(socketId);
      answerCall("close", callback, () => callback());
    },
  };
  return nativeModule;
}

function createNativeError(message) {
  return Platform.OS === "android" ? { message } : message;
}
