import { styles } from "../../styles/components/standards/ShowAllRow.styles";
import Button from "../Button";
import CardRow from "../CardRow";

/** The last row of a card that shows only some of its `count` rows. */
export default function ShowAllRow({ count, onPress }) {
  return (
    <CardRow isLast style={styles.row}>
      <Button variant="link" label={`Show all ${count.toLocaleString("en")}`} onPress={onPress} />
    </CardRow>
  );
}
