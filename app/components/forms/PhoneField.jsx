import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { hasCountryCode, normalizePhone } from "../../utils/phone";
import Icon from "../text/Icon";
import Text from "../text/Text";
import FormField from "./FormField";

/** A FormField for a phone number, which is Lebanese unless it is typed with a country code. */
export default function PhoneField({ control, name, isMobileOnly, ...fieldProps }) {
  const { colors } = useTheme();
  const phone = useWatch({ control, name });
  const hasError = name in useFormState({ control, name }).errors;
  const isValid = normalizePhone(phone, { allowLandline: !isMobileOnly }) !== null;
  const countryCode = (
    <>
      <Text variant="label" isLeftToRight style={styles.countryCode}>
        +961
      </Text>
      <View style={[styles.separator, { backgroundColor: colors.borderStrong }]} />
    </>
  );
  return (
    <FormField
      control={control}
      name={name}
      inputMode="tel"
      placeholder="71 123 456"
      variant="subheading"
      weight="regular"
      isLeftToRight
      prefix={!hasCountryCode(phone) && countryCode}
      suffix={isValid && !hasError && <Icon name="checkmark-circle" color="successText" />}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  countryCode: { flexShrink: 0 },
  separator: { width: 1, height: 24 },
});
