import { StyleSheet } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from "../../../constants/theme";

export default function SearchButton({ title, ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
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
    borderColor: COLORS.brand,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
