import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import RadioGroup from "../../../components/forms/RadioGroup";

export default function BranchField({ control, name, branches }) {
  const { t } = useTranslation("orders");
  const { field } = useController({ control, name });
  const { value, onChange } = field;
  const options = branches.map(({ id, name }) => ({ value: id, title: name }));

  return <RadioGroup label={t("branch")} options={options} value={value} onChange={onChange} />;
}
