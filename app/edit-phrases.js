export { EditPhrasesScreen as default } from "../src/components/phrases/edit-phrases-screen";
