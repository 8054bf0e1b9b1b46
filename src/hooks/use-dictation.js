import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { DictationPhase } from "../constants/states";
import { useServices } from "../contexts/services-context";
import { findNearestLocale } from "../lang/find-nearest-locale";
import { transcriptAppended } from "../redux/slices/draft-slice";
import { toastShown } from "../redux/slices/toast-slice";
import { useSetting } from "./use-setting";
import { useSpeechPermission } from "./use-speech-permission";

/** Dictates into the draft. */
export function useDictation() {
  const { speech, appState, locale } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [localeSetting] = useSetting("dictationLocale");
  const { isDenied, requestPermission } = useSpeechPermission();
  const [isAvailable] = useState(() => speech.isAvailable());
  const [phase, setPhase] = useState(DictationPhase.IDLE);
  const [transcript, setTranscript] = useState("");
  const [errorCode, setErrorCode] = useState(null);
  const sessionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      // Android also reports the permission dialog as backgrounding, but no
      // session exists yet at that point.
      const unsubscribe = appState.subscribe((isForeground) => {
        if (!isForeground) {
          sessionRef.current?.abort();
        }
      });
      return () => {
        unsubscribe();
        sessionRef.current?.abort();
      };
    }, [appState]),
  );

  async function getDictationLocale() {
    if (localeSetting !== "system") {
      return localeSetting;
    }
    const { languageTags } = locale.getPreferences();
    return (
      findNearestLocale(languageTags, await speech.getSupportedLocales()) ??
      languageTags[0]
    );
  }

  function handleEnd(result) {
    setPhase(DictationPhase.IDLE);
    setTranscript("");
    setErrorCode(result.errorCode);
    if (result.transcript !== "") {
      dispatch(transcriptAppended(result.transcript));
    }
  }

  async function start() {
    setPhase(DictationPhase.STARTING);
    setErrorCode(null);
    const isGranted = await requestPermission();
    const dictationLocale = await getDictationLocale();
    if (!isGranted || !navigation.isFocused()) {
      setPhase(DictationPhase.IDLE);
      return;
    }
    setPhase(DictationPhase.LISTENING);
    sessionRef.current = speech.startSession({
      locale: dictationLocale,
      onTranscript: setTranscript,
      onEnd: handleEnd,
    });
  }

  async function downloadModel() {
    setErrorCode(null);
    const result = await speech.downloadModel(await getDictationLocale());
    dispatch(toastShown({ messageKey: `dictation.downloadResults.${result}` }));
  }

  return {
    phase,
    transcript,
    errorCode,
    isAvailable,
    isDenied,
    start,
    stop: () => sessionRef.current.stop(),
    downloadModel,
    dismissError: () => setErrorCode(null),
  };
}
