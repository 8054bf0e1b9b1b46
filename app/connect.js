export { ConnectScreen as default } from "../src/components/connect/connect-screen";
