export { DimScreen as default } from "../src/components/status/dim-screen";
