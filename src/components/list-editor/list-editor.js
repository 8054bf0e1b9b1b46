import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";

import { DiscardDialog, DiscardGuard } from "../discard-guard";
import { Dock } from "../dock";
import { InlineMessage } from "../inline-message";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { SCROLL_PROPS } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { ListItemForm } from "./list-item-form";
import { ListItemRow } from "./list-item-row";

const NEW_ITEM = { id: null, text: "" };

/**
 * A screen that adds, edits, reorders and deletes `{ id, text }` items. A press
 * on an item calls `onSelect` if it is given, and otherwise edits the item.
 */
export function ListEditor({
  items,
  maxCount,
  labels,
  allowsLongText = false,
  header,
  emptyState,
  renderItemControl,
  onSelect,
  onAdd,
  onUpdate,
  onMove,
  onDelete,
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  // Vertical only, so that the system's back swipe still works.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const [form, setForm] = useState(NEW_ITEM);
  const [requestedItem, setRequestedItem] = useState(null);
  // If the edited item is deleted, its text stays in the form as a new item.
  const editedItem = items.find(({ id }) => id === form.id) ?? NEW_ITEM;
  const isNew = editedItem === NEW_ITEM;
  const hasChanges = form.text !== editedItem.text;

  function requestItem(item) {
    if (hasChanges) {
      setRequestedItem(item);
    } else {
      setForm(item);
      inputRef.current?.focus();
    }
  }

  function saveText(text) {
    if (isNew) {
      onAdd(text);
    } else {
      onUpdate({ id: editedItem.id, text });
    }
    setForm(NEW_ITEM);
  }

  function renderRow({ item, index }) {
    return (
      <ListItemRow
        text={item.text}
        isEdited={item === editedItem}
        control={renderItemControl?.(item)}
        index={index}
        itemCount={items.length}
        onPress={() => (onSelect ?? requestItem)(item)}
        onEdit={() => requestItem(item)}
        onMove={onMove}
        onDelete={() => onDelete(item.id)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={labels.title} />
      <View className="flex-1">
        <ReorderableList
          {...SCROLL_PROPS}
          // The library does not measure a gap, so each row has a margin instead.
          contentContainerStyle={{
            ...SCROLL_PROPS.contentContainerStyle,
            gap: 0,
          }}
          panGesture={panGesture}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          onReorder={({ from, to }) => onMove({ fromIndex: from, toIndex: to })}
          ListHeaderComponent={
            <View className="gap-3 pb-2">
              {header}
              <SectionLabel>
                {t("common.listTitle", { total: items.length, max: maxCount })}
              </SectionLabel>
            </View>
          }
          ListEmptyComponent={emptyState}
        />
      </View>
      <Dock>
        {isNew && items.length >= maxCount ? (
          <InlineMessage
            tone="warning"
            text={t("common.listFull", { max: maxCount })}
          />
        ) : (
          <ListItemForm
            inputRef={inputRef}
            isNew={isNew}
            labels={labels}
            fieldText={form.text}
            otherItems={items.filter((item) => item !== editedItem)}
            allowsLongText={allowsLongText}
            onChangeText={(text) => setForm({ ...form, text })}
            onSubmit={saveText}
            onCancel={() => requestItem(NEW_ITEM)}
          />
        )}
      </Dock>
      <DiscardGuard hasChanges={hasChanges} />
      {requestedItem && (
        <DiscardDialog
          onDiscard={() => setForm(requestedItem)}
          onClose={() => setRequestedItem(null)}
        />
      )}
    </Screen>
  );
}
