import ListRow from "../../../components/lists/ListRow";
import Avatar from "../../../components/people/Avatar";
import ChatButton from "./ChatButton";

export default function RiderRow({ ride, subtitle }) {
  return (
    <ListRow
      leading={<Avatar name={ride.riderName} />}
      title={ride.riderName}
      subtitle={subtitle}
      trailing={<ChatButton rideId={ride.id} />}
    />
  );
}
