import { StyleSheet } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SHADOWS, SIZES, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";

export default function SearchButton({ title, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.button, { borderColor: colors.brand, backgroundColor: colors.surface }]}
      {...touchableProps}
    >
      <Row>
        <Icon name="search" color="brand" />
        <Text variant="button" numberOfLines={1}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
});
