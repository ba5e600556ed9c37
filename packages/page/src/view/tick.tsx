interface Props {
  /** Makes it a radio button. */
  group: string | null;
  selected: boolean;
  isLocked?: boolean;
  /** False on the server. */
  isLive: boolean;
  describedBy?: string;
  /** Gives false when the choice is refused. */
  onToggle: (selected: boolean) => boolean;
}

export function Tick({ group, selected, isLocked, isLive, describedBy, onToggle }: Props) {
  return (
    <input
      class="tick"
      // Stops the browser from restoring a tick behind the total's back.
      autocomplete="off"
      checked={selected}
      // WebKit puts it back to its default on Back all the same.
      defaultChecked={isLive ? selected : undefined}
      disabled={isLocked}
      aria-describedby={describedBy}
      onClick={(event) => {
        const { checked } = event.currentTarget;
        if (checked !== selected && !onToggle(checked)) event.preventDefault();
      }}
      {...(group === null ? { type: 'checkbox' } : { type: 'radio', name: group })}
    />
  );
}
