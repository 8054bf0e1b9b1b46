import { truncateEnd } from "../../chatbox/text";
import { getLinkTitle } from "../../video/link-title";
import { removeBackups } from "../persistence/backups";
import { logStorageError } from "../persistence/log-storage-error";
import { selectTranslator } from "../selectors/locale-selectors";
import { historyCleared } from "../shared-actions";
import { chatboxSlice } from "../slices/chatbox-slice";
import {
  messageRemoved,
  messageRestored,
  messagesSlice,
  selectMessages,
} from "../slices/messages-slice";
import {
  phraseRemoved,
  phraseRestored,
  selectPhrases,
} from "../slices/phrases-slice";
import {
  savedLinkRemoved,
  savedLinkRestored,
  selectSavedLinks,
} from "../slices/saved-links-slice";
import {
  savedStatusRemoved,
  savedStatusRestored,
  selectSavedStatuses,
} from "../slices/saved-statuses-slice";
import {
  selectTargets,
  targetRemoved,
  targetRestored,
} from "../slices/targets-slice";
import { deletionReported, toastShown } from "../slices/toast-slice";
import {
  selectVideoLinks,
  videoLinkRemoved,
  videoLinkRestored,
  videoLinksSlice,
} from "../slices/video-links-slice";

const MAX_TOAST_NAME_LENGTH = 30;

/** Returns a thunk creator that removes the item with an id and offers Undo. */
function createDeleteThunk({
  selectItems,
  createRemoveAction,
  createRestoreAction,
  getName = ({ text }) => text,
}) {
  return (id) => (dispatch, getState) => {
    const items = selectItems(getState());
    const index = items.findIndex((item) => item.id === id);
    if (index === -1) {
      return;
    }
    const item = items[index];
    dispatch(createRemoveAction(id));
    dispatch(
      deletionReported({
        name: truncateEnd(
          getName(item, getState()).replaceAll("\n", " "),
          MAX_TOAST_NAME_LENGTH,
        ),
        undoAction: createRestoreAction({ item, nextId: items[index + 1]?.id }),
      }),
    );
  };
}

export const deleteTarget = createDeleteThunk({
  selectItems: selectTargets,
  createRemoveAction: targetRemoved,
  createRestoreAction: targetRestored,
  getName: ({ label }) => label,
});

export const deleteMessage = createDeleteThunk({
  selectItems: selectMessages,
  createRemoveAction: messageRemoved,
  createRestoreAction: messageRestored,
  getName: ({ text }, state) =>
    text || selectTranslator(state)("history.timerOnly"),
});

export const deletePhrase = createDeleteThunk({
  selectItems: selectPhrases,
  createRemoveAction: phraseRemoved,
  createRestoreAction: phraseRestored,
});

export const deleteSavedStatus = createDeleteThunk({
  selectItems: selectSavedStatuses,
  createRemoveAction: savedStatusRemoved,
  createRestoreAction: savedStatusRestored,
});

export const deleteVideoLink = createDeleteThunk({
  selectItems: selectVideoLinks,
  createRemoveAction: videoLinkRemoved,
  createRestoreAction: videoLinkRestored,
  getName: getLinkTitle,
});

export const deleteSavedLink = createDeleteThunk({
  selectItems: selectSavedLinks,
  createRemoveAction: savedLinkRemoved,
  createRestoreAction: savedLinkRestored,
  getName: getLinkTitle,
});

async function eraseStoredHistory({ services, flushWrites }) {
  const isWritten = await flushWrites();
  try {
    await removeBackups(services.storage, [
      messagesSlice.name,
      videoLinksSlice.name,
      chatboxSlice.name,
    ]);
    return isWritten;
  } catch (error) {
    logStorageError(services.logger, "remove backups", error);
    return false;
  }
}

export function clearHistory() {
  return async (dispatch, _getState, extra) => {
    dispatch(historyCleared());
    const isErased = extra.isPersistent && (await eraseStoredHistory(extra));
    dispatch(
      toastShown(
        isErased
          ? { messageKey: "toasts.historyCleared" }
          : { messageKey: "toasts.clearFailed", isError: true },
      ),
    );
  };
}
