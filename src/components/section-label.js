import { AppText } from "./app-text";

export function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="label" color="muted" className="mt-2">
      {children}
    </AppText>
  );
}
