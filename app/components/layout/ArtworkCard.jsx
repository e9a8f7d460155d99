import Card from "./Card";
import Column from "./Column";
import Row from "./Row";

/** A panel with `children` at the start and optional `artwork` at the end. */
export default function ArtworkCard({ artwork, children, ...cardProps }) {
  return (
    <Card variant="panel" {...cardProps}>
      <Row>
        <Column isFlexible>{children}</Column>
        {artwork}
      </Row>
    </Card>
  );
}
