import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { MessageResult } from "../../constants/states";
import { useAnnouncedGames } from "../../hooks/use-announced-games";
import { formatAddress, hasSameAddress } from "../../network/address";
import { selectActiveTarget } from "../../redux/slices/targets-slice";
import {
  confirmActiveTarget,
  sendConnectionTest,
} from "../../redux/thunks/target-thunks";
import { AppText } from "../app-text";
import { WifiBanner } from "../banners/wifi-banner";
import { Button } from "../button";
import { BubbleCard } from "../chatbox-bubble";
import { Dock } from "../dock";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { SCROLL_PROPS } from "../scroll-containers";
import { ConnectionFacts } from "./connection-facts";
import { KeyboardIllustration } from "./keyboard-illustration";
import { OtherAddressOffer } from "./other-address-offer";
import { RemedyCard } from "./remedy-card";

function Question({ testResult, onNo }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function confirmConnection() {
    dispatch(confirmActiveTarget());
    router.dismissTo("/");
  }

  if (testResult === null) {
    return (
      <Button
        label={t("test.title")}
        onPress={() => dispatch(sendConnectionTest())}
      />
    );
  }
  if (testResult === MessageResult.FAILED) {
    return (
      <AppText
        role="alert"
        variant="strong"
        color="danger"
        className="text-center"
      >
        {t("test.sendFailed")}
      </AppText>
    );
  }
  const isWaiting = testResult === MessageResult.QUEUED;
  return (
    <>
      <View>
        <AppText role="heading" variant="heading" className="text-center">
          {isWaiting ? t("test.sending") : t("test.question")}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">
          {t("test.privacy")}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={t("test.no")}
          disabled={isWaiting}
          onPress={onNo}
          className="flex-1"
        />
        <Button
          label={t("test.yes")}
          disabled={isWaiting}
          onPress={confirmConnection}
          className="flex-1"
        />
      </View>
    </>
  );
}

function ConnectionTest({ target }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const testResult = useSelector((state) => state.connection.testResult);
  const foundGame = useSelector((state) => state.connection.foundGame);
  const { games: announcedGames } = useAnnouncedGames();
  const [hasAnsweredNo, setHasAnsweredNo] = useState(false);
  const scrollRef = useRef(null);

  const games = foundGame
    ? [{ ip: target.ip, port: foundGame.port ?? target.port }]
    : announcedGames;
  const isGameAtTarget = games.some((game) => hasSameAddress(game, target));
  const isGameFound = games.some(({ ip }) => ip === target.ip);

  // On a small phone the remedies are outside the viewport.
  function revealRemedies() {
    scrollRef.current.scrollToEnd();
  }

  function repeatTest() {
    // Keeps the remedies on screen while the new test is pending.
    setHasAnsweredNo(true);
    dispatch(sendConnectionTest());
    scrollRef.current.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <ScreenHeader title={t("test.title")} />
      <ScrollView ref={scrollRef} {...SCROLL_PROPS}>
        <BubbleCard>
          <View className="gap-3 px-2 py-4">
            <KeyboardIllustration text={t("test.message")} />
            <Question
              testResult={testResult}
              onNo={() => setHasAnsweredNo(true)}
            />
          </View>
        </BubbleCard>
        {(hasAnsweredNo || testResult === MessageResult.FAILED) && (
          <View className="gap-3" onLayout={revealRemedies}>
            <ConnectionFacts target={target} isGameFound={isGameFound} />
            <RemedyCard
              target={target}
              isGameFound={isGameFound}
              onTestAgain={repeatTest}
            />
          </View>
        )}
      </ScrollView>
      <Dock
        notices={
          <>
            <WifiBanner />
            {!isGameAtTarget &&
              games.map((game) => (
                <OtherAddressOffer key={formatAddress(game)} game={game} />
              ))}
          </>
        }
      />
    </Screen>
  );
}

export function ConnectionTestScreen() {
  const target = useSelector(selectActiveTarget);
  // The root layout removes this route once the active target is deleted.
  return target && <ConnectionTest target={target} />;
}
