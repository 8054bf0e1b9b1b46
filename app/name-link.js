export { NameLinkScreen as default } from "../src/components/video/name-link-screen";
