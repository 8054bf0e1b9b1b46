import { encodeGameQuery, parseGameResponse } from "../../network/mdns-packets";
import { activeAddressChanged, appBackgrounded } from "../shared-actions";
import { gameQueryEnded, gameQueryRequested } from "../slices/connection-slice";
import {
  selectIsForeground,
  selectHasLocalNetwork,
} from "../slices/device-slice";
import { selectActiveTarget } from "../slices/targets-slice";
import { runLatestTask } from "./listener-patterns";

const QUERY_COUNT = 3;
const QUERY_INTERVAL_MS = 1000;
const MAX_QUERY_ID = 0xffff;

/** Asks the active target, and no other host, whether it runs the game. */
export function addGameQueryListeners(listeners) {
  let queryId = 0;

  async function queryGame(_payload, { dispatch, getState, delay, extra }) {
    const state = getState();
    const target = selectActiveTarget(state);
    if (
      !target ||
      !selectHasLocalNetwork(state) ||
      !selectIsForeground(state)
    ) {
      dispatch(gameQueryEnded(null));
      return;
    }

    const socket = extra.services.mdns.openQuerySocket(({ bytes, ip }) => {
      const response = ip === target.ip ? parseGameResponse(bytes) : null;
      if (response && !response.isGoodbye) {
        dispatch(gameQueryEnded({ port: response.port }));
      }
    });
    try {
      for (let index = 0; index < QUERY_COUNT; index += 1) {
        // The game ignores a query whose bytes it has just seen.
        queryId = (queryId % MAX_QUERY_ID) + 1;
        socket.sendQuery(encodeGameQuery(queryId), target.ip);
        await delay(QUERY_INTERVAL_MS);
      }
      dispatch(gameQueryEnded(null));
    } finally {
      socket.close();
    }
  }

  runLatestTask(listeners, {
    startAction: gameQueryRequested,
    cancelActions: [gameQueryEnded, activeAddressChanged, appBackgrounded],
    task: queryGame,
  });
}
