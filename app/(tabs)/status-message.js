export { StatusScreen as default } from "../../src/components/status/status-screen";
