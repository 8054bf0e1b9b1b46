import Layers from "lucide-react-native/icons/layers";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { selectDraftSplit } from "../../redux/selectors/draft-selectors";
import { sendDraftChunks } from "../../redux/thunks/draft-thunks";
import { Button } from "../button";

export function SendChunksButton({ disabled }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const split = useSelector(selectDraftSplit);
  if (split?.excessLength !== 0) {
    return null;
  }
  return (
    <Button
      icon={Layers}
      label={t("chat.sendInChunks")}
      disabled={disabled}
      onPress={() => dispatch(sendDraftChunks(split.chunks))}
    />
  );
}
