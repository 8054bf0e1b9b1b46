import { useEffect, useState } from "react";
import { Provider } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { createStore } from "../../redux/store";
import { launchApp } from "../../redux/thunks/lifecycle-thunks";
import { ThemeRoot } from "./theme-root";

function StoredThemeRoot({ children }) {
  const [appearance] = useSetting("appearance");
  return <ThemeRoot appearance={appearance}>{children}</ThemeRoot>;
}

export function StoreProvider({ storedState, children }) {
  const services = useServices();
  const [launchedStore, setLaunchedStore] = useState(null);

  useEffect(() => {
    const store = createStore(services, storedState);
    const launch = store.dispatch(launchApp());
    launch.then(() => setLaunchedStore(store));
    // Android can destroy the activity and keep JavaScript running.
    return () => {
      launch.then((shutDownApp) => shutDownApp());
    };
  }, [services, storedState]);

  if (!launchedStore) {
    return null;
  }
  return (
    <Provider store={launchedStore}>
      <StoredThemeRoot>{children}</StoredThemeRoot>
    </Provider>
  );
}
