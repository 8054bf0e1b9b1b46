import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { parseMessageText } from "../../chatbox/text";
import { MAX_LINK_NAME_LENGTH } from "../../constants/limits";
import { useHomePath } from "../../hooks/use-go-back";
import { useSaveAndGoBack } from "../../hooks/use-save-and-go-back";
import {
  linkRenamed,
  selectSavedLinks,
} from "../../redux/slices/saved-links-slice";
import { selectVideoLinks } from "../../redux/slices/video-links-slice";
import { AppText } from "../app-text";
import { Button } from "../button";
import { DiscardGuard } from "../discard-guard";
import { Dock } from "../dock";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenScrollView } from "../scroll-containers";
import { TextField } from "../text-field";

function NameForm({ link, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [fieldText, setFieldText] = useState(link.name);
  const [isSaved, finishEditing] = useSaveAndGoBack();
  const { text: name, length } = parseMessageText(fieldText);
  const isTooLong = length > MAX_LINK_NAME_LENGTH;

  function saveName() {
    if (!isTooLong) {
      dispatch(linkRenamed({ originalUrl: link.originalUrl, name }));
      finishEditing();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <TextField
          autoFocus
          label={t("connect.fields.label")}
          caption={t("connect.optionalName")}
          value={fieldText}
          error={
            isTooLong &&
            t("connect.errors.label.tooLong", { max: MAX_LINK_NAME_LENGTH })
          }
          onChangeText={setFieldText}
          onSubmitEditing={saveName}
        />
        <AppText variant="caption" color="muted">
          {link.originalUrl}
        </AppText>
      </ScreenScrollView>
      <Dock>
        <Button
          label={t("common.save")}
          disabled={isTooLong}
          onPress={saveName}
        />
      </Dock>
      <DiscardGuard hasChanges={!isSaved && fieldText !== link.name} />
    </Screen>
  );
}

export function NameLinkScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const homePath = useHomePath();
  const savedLink = useSelector(selectSavedLinks).find(
    (item) => item.id === id,
  );
  const recentLink = useSelector(selectVideoLinks).find(
    (item) => item.id === id,
  );
  if (!savedLink && !recentLink) {
    return <Redirect href={homePath} />;
  }
  return (
    <NameForm
      link={savedLink ?? recentLink}
      title={savedLink ? t("video.savedLink") : t("video.rename")}
    />
  );
}
