import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/buttons/Button";
import IconButton from "../../components/buttons/IconButton";
import Touchable from "../../components/buttons/Touchable";
import Input from "../../components/forms/Input";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import PlaceSuggestions, { SEARCH_INPUT_PROPS } from "../../components/places/PlaceSuggestions";
import { getPlaceName } from "../../components/places/places";
import { useCurrentLocation } from "../../components/places/useCurrentLocation";
import Screen from "../../components/screen/Screen";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import EndpointSymbol from "../../components/trip/EndpointSymbol";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import SavedPlaceChips from "./saved/SavedPlaceChips";
import { useSavedPlaces } from "./saved/savedPlaces";
import { continuePlanning } from "./tripNavigation";

/** The two endpoint symbols and the line between them, drawn beside a trip's two inputs. */
function TripConnector() {
  const { colors } = useTheme();
  return (
    <Column gap="tiny" align="center" style={styles.connector}>
      <EndpointSymbol kind="start" />
      <View style={[styles.connectorLine, { backgroundColor: colors.borderStrong }]} />
      <EndpointSymbol kind="end" />
    </Column>
  );
}

function ClearButton({ onPress }) {
  const { t } = useTranslation("places");
  return (
    <Touchable label={t("search.clear")} onPress={onPress} style={styles.clearButton}>
      <Icon name="close-circle" size={20} color="muted" />
    </Touchable>
  );
}

/** The `pickup` or `destination` input. The name of a chosen `place` is its placeholder. */
function EndpointField({ field, place, isActive, text, onChangeText, onActivate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isActive && isScreenFocused) inputRef.current.focus();
  }, [isActive, isScreenFocused]);

  return (
    <Row gap="tiny">
      <View style={styles.field}>
        <Text variant="caption" color={isActive ? "brandText" : "textSecondary"}>
          {t(field)}
        </Text>
        <Input
          {...SEARCH_INPUT_PROPS}
          ref={inputRef}
          label={t(field)}
          variant={place || (isActive && text) ? "label" : "body"}
          value={isActive ? text : ""}
          placeholder={place ? getPlaceName(place) : t(`booking:plan.placeholders.${field}`)}
          placeholderTextColor={place && !isActive ? colors.text : colors.textSecondary}
          numberOfLines={1}
          onChangeText={onChangeText}
          onFocus={isActive ? undefined : onActivate}
          style={styles.input}
        />
      </View>
      {isActive && text !== "" && <ClearButton onPress={() => onChangeText("")} />}
    </Row>
  );
}

/** Route params: the active `field`, its optional `initialText`, and the Trip chosen so far. */
export default function PlanRideScreen({ navigation, route }) {
  const { t } = useTranslation("booking");
  const [text, setText] = useState(route.params.initialText ?? "");
  const location = useCurrentLocation();
  const savedPlaces = useSavedPlaces().currentData?.items ?? [];
  // An undefined `pickup` defaults to the phone's position. swapEndpoints can set it to null, which
  // leaves the field empty.
  const { field: activeField, pickup = location.place, destination = null } = route.params;
  const trip = { pickup, destination, details: route.params.details };
  const origin = pickup ?? location.position ?? destination;

  function activateField(field) {
    setText("");
    navigation.setParams({ field });
  }

  function selectPlace(place) {
    setText("");
    continuePlanning(navigation, { ...trip, [activeField]: place });
  }

  function swapEndpoints() {
    navigation.setParams({ pickup: destination, destination: pickup });
    activateField(destination ? "destination" : "pickup");
  }

  function openMap() {
    setText("");
    const initialCenter = trip[activeField] ?? origin ?? savedPlaces[0];
    navigation.navigate("EndpointPin", { trip, field: activeField, initialCenter });
  }

  function renderField(field) {
    return (
      <EndpointField
        field={field}
        place={trip[field]}
        isActive={field === activeField}
        text={text}
        onChangeText={setText}
        onActivate={() => activateField(field)}
      />
    );
  }

  const canContinue = Boolean(pickup && destination) && text === "";

  return (
    <Screen
      header={{ title: t("plan.title") }}
      footer={
        canContinue && (
          <Button title={t("plan.submit")} onPress={() => continuePlanning(navigation, trip)} />
        )
      }
    >
      <Card variant="panel">
        <Row>
          <TripConnector />
          <Column gap="tiny" isFlexible>
            {renderField("pickup")}
            <Divider />
            {renderField("destination")}
          </Column>
          <IconButton
            icon="swap-vertical"
            label={t("plan.swap")}
            variant="surface"
            onPress={swapEndpoints}
          />
        </Row>
      </Card>
      <PlaceSuggestions
        text={text}
        origin={origin}
        otherEndpoint={activeField === "pickup" ? destination : pickup}
        currentPlace={activeField === "pickup" ? location.place : null}
        chips={<SavedPlaceChips onSelect={selectPlace} />}
        onSelect={selectPlace}
        onOpenMap={openMap}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  connector: { alignSelf: "stretch", paddingVertical: SPACING.gap },
  connectorLine: { flex: 1, width: 2, borderRadius: RADII.pill },
  field: { flex: 1 },
  // The input extends over its label, so that a tap on either focuses it.
  input: { minHeight: SIZES.touchTarget, marginTop: -SPACING.medium, paddingTop: SPACING.medium },
  clearButton: { alignItems: "center", alignSelf: "flex-end", paddingTop: SPACING.medium },
});
