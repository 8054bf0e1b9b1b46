import { chatboxSlice } from "./chatbox-slice";
import { connectionSlice } from "./connection-slice";
import { deviceSlice } from "./device-slice";
import { draftSlice } from "./draft-slice";
import { messagesSlice } from "./messages-slice";
import { phrasesSlice } from "./phrases-slice";
import { savedLinksSlice } from "./saved-links-slice";
import { savedStatusesSlice } from "./saved-statuses-slice";
import { settingsSlice } from "./settings-slice";
import { statusSlice } from "./status-slice";
import { storageProblemSlice } from "./storage-problem-slice";
import { targetsSlice } from "./targets-slice";
import { toastSlice } from "./toast-slice";
import { videoFormSlice } from "./video-form-slice";
import { videoLinksSlice } from "./video-links-slice";
import { wallClockSlice } from "./wall-clock-slice";

export const SLICES = [
  chatboxSlice,
  connectionSlice,
  deviceSlice,
  draftSlice,
  messagesSlice,
  phrasesSlice,
  savedLinksSlice,
  savedStatusesSlice,
  settingsSlice,
  statusSlice,
  storageProblemSlice,
  targetsSlice,
  toastSlice,
  videoFormSlice,
  videoLinksSlice,
  wallClockSlice,
];
