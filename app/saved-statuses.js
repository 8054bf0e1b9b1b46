export { SavedStatusesScreen as default } from "../src/components/status/saved-statuses-screen";
