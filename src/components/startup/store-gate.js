import { useServices } from "../../contexts/services-context";
import { useStoredState } from "../../hooks/use-stored-state";
import { StorageErrorScreen } from "./storage-error-screen";
import { StoreProvider } from "./store-provider";
import { ThemeRoot } from "./theme-root";

/** Creates no store, and so writes nothing, until the stored state is known. */
export function StoreGate({ children }) {
  const services = useServices();
  const { storedState, hasFailed, retryRead, skipRead } =
    useStoredState(services);

  if (storedState !== undefined) {
    return <StoreProvider storedState={storedState}>{children}</StoreProvider>;
  }
  if (hasFailed) {
    return (
      <ThemeRoot appearance="system">
        <StorageErrorScreen onRetry={retryRead} onContinue={skipRead} />
      </ThemeRoot>
    );
  }
  return null;
}
