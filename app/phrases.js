export { PhrasesScreen as default } from "../src/components/phrases/phrases-screen";
