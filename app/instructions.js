export { InstructionsScreen as default } from "../src/components/instructions/instructions-screen";
