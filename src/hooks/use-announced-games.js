import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../contexts/services-context";
import { updateGameList } from "../network/game-list";
import {
  selectIsForeground,
  selectLocalNetwork,
} from "../redux/slices/device-slice";

const NO_GAMES = [];

/** Lists the games that announce themselves, while the screen is visible. */
export function useAnnouncedGames() {
  const { mdns } = useServices();
  const network = useSelector(selectLocalNetwork);
  const isForeground = useSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const [games, setGames] = useState(NO_GAMES);
  const [hasFailed, setHasFailed] = useState(false);
  const canListen = mdns.canListen && network !== null;
  const isListening = canListen && isForeground && isFocused;

  useEffect(() => {
    if (!isListening) {
      return;
    }
    let currentGames = NO_GAMES;

    function handleDatagram(datagram) {
      const updatedGames = updateGameList(currentGames, datagram, network);
      if (updatedGames !== currentGames) {
        currentGames = updatedGames;
        setGames(updatedGames);
      }
    }

    const stopListening = mdns.listen(handleDatagram, () => setHasFailed(true));
    return () => {
      stopListening();
      setGames(NO_GAMES);
      setHasFailed(false);
    };
  }, [mdns, network, isListening]);

  return { canListen, games, hasFailed };
}
