import { removeBackups } from "../persistence/backups";
import { selectPhrases } from "../selectors/phrase-selectors";
import { historyCleared } from "../shared-actions";
import {
  messageRemoved,
  messageRestored,
  messagesSlice,
  selectMessages,
} from "../slices/messages-slice";
import { phraseRemoved, phraseRestored } from "../slices/phrases-slice";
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
import { toastShown } from "../slices/toast-slice";
import {
  selectVideoLinks,
  videoLinkRemoved,
  videoLinkRestored,
  videoLinksSlice,
} from "../slices/video-links-slice";
import { cancelPendingMessages } from "./message-thunks";

/** Returns a thunk creator that removes the item with an id and offers Undo. */
function createDeleteThunk({ selectItems, removed, restored, messageKey }) {
  return (id) => (dispatch, getState) => {
    const items = selectItems(getState());
    const index = items.findIndex((item) => item.id === id);
    if (index === -1) {
      return;
    }
    const undoAction = restored({
      item: items[index],
      nextId: items[index + 1]?.id,
    });
    dispatch(removed(id));
    dispatch(toastShown({ messageKey, undoAction }));
  };
}

export const deleteTarget = createDeleteThunk({
  selectItems: selectTargets,
  removed: targetRemoved,
  restored: targetRestored,
  messageKey: "toasts.targetDeleted",
});

export const deleteMessage = createDeleteThunk({
  selectItems: selectMessages,
  removed: messageRemoved,
  restored: messageRestored,
  messageKey: "toasts.messageDeleted",
});

export const deletePhrase = createDeleteThunk({
  selectItems: selectPhrases,
  removed: phraseRemoved,
  restored: phraseRestored,
  messageKey: "toasts.phraseDeleted",
});

export const deleteSavedStatus = createDeleteThunk({
  selectItems: selectSavedStatuses,
  removed: savedStatusRemoved,
  restored: savedStatusRestored,
  messageKey: "toasts.statusDeleted",
});

export const deleteVideoLink = createDeleteThunk({
  selectItems: selectVideoLinks,
  removed: videoLinkRemoved,
  restored: videoLinkRestored,
  messageKey: "toasts.linkDeleted",
});

export function clearHistory() {
  return async (dispatch, _getState, { services, isPersistent }) => {
    dispatch(cancelPendingMessages());
    dispatch(historyCleared());
    const failureToast = toastShown({
      messageKey: "toasts.clearFailed",
      isError: true,
    });
    if (!isPersistent) {
      dispatch(failureToast);
      return;
    }
    try {
      await removeBackups(services.storage, [
        messagesSlice.name,
        videoLinksSlice.name,
      ]);
      dispatch(toastShown({ messageKey: "toasts.historyCleared" }));
    } catch {
      dispatch(failureToast);
    }
  };
}
