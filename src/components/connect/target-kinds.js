import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Monitor from "lucide-react-native/icons/monitor";
import RectangleGoggles from "lucide-react-native/icons/rectangle-goggles";

export const TARGET_KIND_TILES = {
  headset: { icon: RectangleGoggles, tint: "cyan" },
  pc: { icon: Monitor, tint: "violet" },
  unknown: { icon: Gamepad2, tint: "cyan" },
};
