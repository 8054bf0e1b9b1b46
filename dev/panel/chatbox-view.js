import { useEffect, useState } from "react";

import { RELAY_URL } from "../server-urls";

/** Returns the chatbox simulator's state, or null while the relay is unreachable. */
function useSimulatorState() {
  const [state, setState] = useState(null);
  useEffect(() => {
    const eventSource = new EventSource(`${RELAY_URL}/simulator`);
    eventSource.onmessage = (event) => setState(JSON.parse(event.data));
    eventSource.onerror = () => setState(null);
    return () => eventSource.close();
  }, []);
  return state;
}

export function ChatboxView() {
  const state = useSimulatorState();
  return (
    <>
      <p>{state?.summary ?? "Waiting for the relay…"}</p>

      <h3>Chatbox bubble</h3>
      <section
        aria-label="Chatbox bubble"
        aria-live="polite"
        className="bubble"
      >
        {state?.bubbleText}
      </section>
      <p>Typing indicator: {state?.isTyping ? "on" : "off"}</p>

      <h3>Keyboard popup</h3>
      <section aria-label="Keyboard popup" aria-live="polite">
        {state?.popupText}
      </section>
    </>
  );
}
