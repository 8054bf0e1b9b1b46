import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { selectHasActiveTarget } from "../../redux/slices/targets-slice";
import { sendConnectionTest } from "../../redux/thunks/target-thunks";
import { TextButton } from "../text-button";

/** The press sends the test, so that a link to its screen cannot send anything. */
export function ConnectionTestButton({ ButtonComponent = TextButton }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasActiveTarget = useSelector(selectHasActiveTarget);

  function startTest() {
    dispatch(sendConnectionTest());
    router.navigate("/test-connection");
  }

  return (
    hasActiveTarget && (
      <ButtonComponent isGuarded label={t("test.title")} onPress={startTest} />
    )
  );
}
