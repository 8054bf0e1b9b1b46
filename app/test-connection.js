export { ConnectionTestScreen as default } from "../src/components/connection-test/connection-test-screen";
