import {
  selectCanCommitStatus,
  selectIsFieldPreviewed,
  selectStatusPreview,
} from "../../src/redux/selectors/status-selectors";
import { rotationSwitched } from "../../src/redux/shared-actions";
import {
  savedStatusMoved,
  savedStatusUpdated,
} from "../../src/redux/slices/saved-statuses-slice";
import {
  intervalChanged,
  statusTextChanged,
  timerToggled,
} from "../../src/redux/slices/status-slice";
import { deleteSavedStatus } from "../../src/redux/thunks/delete-thunks";
import {
  startBroadcast,
  updateBroadcast,
} from "../../src/redux/thunks/status-thunks";
import { createTextRecords, START_TIME } from "../fixtures/records";
import { assertForAllScenarios, SEND_EVENTS } from "../harness/send-scenarios";

const getSavedId = (index) => String((index % 2) + 1);

const STATUS_EVENTS = {
  editField: (app, index) =>
    app.dispatch(statusTextChanged(`uncommitted ${index}`)),
  async commitField(app, index) {
    await app.dispatch(statusTextChanged(`status ${index} {duration} {time}`));
    if (selectCanCommitStatus(app.getState())) {
      await app.dispatch(
        app.getState().status.foreverOn ? updateBroadcast() : startBroadcast(),
      );
    }
  },
  toggleRotation: (app) =>
    app.dispatch(rotationSwitched(!app.getState().savedStatuses.isRotationOn)),
  deselectStatus: (app, index) =>
    app.dispatch(
      savedStatusUpdated({ id: getSavedId(index), isInRotation: false }),
    ),
  deleteStatus: (app, index) =>
    app.dispatch(deleteSavedStatus(getSavedId(index))),
  moveStatus: (app) =>
    app.dispatch(savedStatusMoved({ fromIndex: 0, toIndex: 1 })),
  toggleTimer: (app) => app.dispatch(timerToggled()),
  changeInterval: (app, index) => app.dispatch(intervalChanged(3 + index)),
  advanceOneMinute: (app) => app.advanceTime(60_000),
};

const OPTIONS = {
  stored: {
    status: { text: "status {elapsed}" },
    savedStatuses: { items: createTextRecords(2) },
  },
  events: [
    ...Object.values(STATUS_EVENTS),
    STATUS_EVENTS.toggleRotation,
    SEND_EVENTS.stopBroadcast,
    SEND_EVENTS.loseWifi,
    SEND_EVENTS.endFaults,
  ],
  settleMs: 30_000,
};

/** The minute's tick can be due in the same millisecond as the packet, so it is applied here. */
function getPreviewText({ state, sentAt }) {
  return selectStatusPreview({
    ...state,
    wallClock: { epochMs: START_TIME + sentAt },
  }).text;
}

it("composes every packet from committed or saved text", () =>
  assertForAllScenarios(OPTIONS, ({ listener }) => {
    expect(
      listener.getTexts().filter((text) => !/^(status|text) \d/.test(text)),
    ).toEqual([]);
  }));

it("previews the next packet, unless the preview shows an unsent edit", () =>
  assertForAllScenarios(OPTIONS, ({ udp }) => {
    const packets = udp
      .getInputDatagrams()
      .filter(({ state }) => !selectIsFieldPreviewed(state));
    expect(packets.map(getPreviewText)).toEqual(
      packets.map(({ text }) => text),
    );
  }));
