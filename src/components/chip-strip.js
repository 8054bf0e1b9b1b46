import { FlatList } from "react-native";

/** A horizontal list of chips that scrolls to the edges of the screen. */
export function ChipStrip(listProps) {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      {...listProps}
    />
  );
}
