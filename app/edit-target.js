export { EditTargetScreen as default } from "../src/components/connect/edit-target-screen";
