import { Children, Fragment } from "react";
import Column from "../layout/Column";
import Divider from "../layout/Divider";

/** Stacks rows with a hairline between each two. */
export default function RowList({ children, ...columnProps }) {
  return (
    <Column gap="gap" {...columnProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Column>
  );
}
