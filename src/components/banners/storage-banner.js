import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { storageProblemDismissed } from "../../redux/slices/storage-problem-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const problem = useSelector((state) => state.storageProblem);
  if (!problem) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      text={t(`storage.problems.${problem}`)}
    >
      <TextButton
        label={t("common.dismiss")}
        onPress={() => dispatch(storageProblemDismissed())}
      />
    </Banner>
  );
}
