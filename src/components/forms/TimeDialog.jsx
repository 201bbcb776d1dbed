import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../store/hooks";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Dialog from "../Dialog";

/** Calls `onSelect` with a time (HH:mm) from the device's picker, and then `onDismiss`. */
export default function TimeDialog({ initialTime, onSelect, onDismiss }) {
  const { InlinePicker, openSystemDialog } = useServices().timePicker;
  const [time, setTime] = useState(initialTime);

  function selectTime(selectedTime) {
    onSelect(selectedTime);
    onDismiss();
  }

  const openDialog = useEffectEvent(() =>
    openSystemDialog?.({ time, onSelect: selectTime, onDismiss }),
  );
  useEffect(() => openDialog(), []);

  if (openSystemDialog) return null;
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={onDismiss} />
      <Button label="Done" onPress={() => selectTime(time)} />
    </ButtonRow>
  );
  return (
    <Dialog title="Time" onDismiss={onDismiss} footer={footer}>
      <InlinePicker time={time} onChange={setTime} />
    </Dialog>
  );
}
