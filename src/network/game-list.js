import { DEFAULT_OSC_PORT } from "../chatbox/protocol";
import { formatAddress, hasSameAddress } from "./address";
import { parseGameResponse } from "./mdns-packets";
import { isInPhoneSubnet } from "./subnet";

const MAX_GAME_COUNT = 10;

/**
 * Applies an mDNS datagram from `ip` to `games`, an array of `{ name, ip, port }`.
 * Returns `games` itself if nothing changes.
 */
export function updateGameList(games, { bytes, ip }, network) {
  const response = parseGameResponse(bytes);
  if (!response || !isInPhoneSubnet(ip, network)) {
    return games;
  }
  const { name, isGoodbye } = response;
  const namedGame = games.find((game) => game.ip === ip && game.name === name);
  if (isGoodbye) {
    return namedGame ? games.filter((game) => game !== namedGame) : games;
  }

  const port = response.port ?? namedGame?.port ?? DEFAULT_OSC_PORT;
  if (namedGame?.port === port) {
    return games;
  }
  // The game takes a new name at each launch, so an equal address is replaced too.
  const otherGames = games.filter(
    (game) => game !== namedGame && !hasSameAddress(game, { ip, port }),
  );
  return otherGames.length < MAX_GAME_COUNT
    ? [...otherGames, { name, ip, port }]
    : games;
}

/** Omits the port if it is the default. */
export function formatGameAddress(game) {
  return game.port === DEFAULT_OSC_PORT ? game.ip : formatAddress(game);
}
