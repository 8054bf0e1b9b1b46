jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// Metro loads the library's source; its CommonJS build has no worklet metadata.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
