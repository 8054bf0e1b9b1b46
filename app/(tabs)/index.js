export { ChatScreen as default } from "../../src/components/chat/chat-screen";
