import { View } from "react-native";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// expo-router's test library installs this mock, which lacks functions that
// react-native-reorderable-list calls. The real library runs under Jest.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual("react-native-reanimated"),
);

const rowIndexesByPath = new Map();

// Jest has no layout. Each position in the tree gets its own bounds, so a view
// overlaps only the view that it replaced.
View.prototype.getBoundingClientRect = function getBoundingClientRect() {
  let path = "";
  for (let fiber = this._reactInternals; fiber; fiber = fiber.return) {
    path += `${Math.min(fiber.index, fiber.alternate?.index ?? Infinity)}/`;
  }
  if (!rowIndexesByPath.has(path)) {
    rowIndexesByPath.set(path, rowIndexesByPath.size);
  }
  const top = rowIndexesByPath.get(path);
  return { top, bottom: top + 1, left: 0, right: 1 };
};
