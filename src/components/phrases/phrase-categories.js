import Check from "lucide-react-native/icons/check";
import Compass from "lucide-react-native/icons/compass";
import Hand from "lucide-react-native/icons/hand";
import Shield from "lucide-react-native/icons/shield";
import Sparkles from "lucide-react-native/icons/sparkles";
import Star from "lucide-react-native/icons/star";
import User from "lucide-react-native/icons/user";

export const MINE_CATEGORY = { id: "mine", icon: Star, tint: "amber" };

/** Every id but the first is a key of `phrasebook` in the language files. */
export const PHRASE_CATEGORIES = [
  MINE_CATEGORY,
  { id: "greetings", icon: Hand, tint: "cyan" },
  { id: "answers", icon: Check, tint: "green" },
  { id: "aboutMe", icon: User, tint: "violet" },
  { id: "reactions", icon: Sparkles, tint: "pink" },
  { id: "gettingAround", icon: Compass, tint: "blue" },
  { id: "boundaries", icon: Shield, tint: "rose" },
];
