/** Chooses the mode of a stand-in that has `getMode` and `setMode`. */
export default function ModeSelect({ label, modes, standIn, onChange }) {
  function selectMode(event) {
    standIn.setMode(event.target.value);
    onChange();
  }

  return (
    <label>
      {label}
      <select aria-label={label} value={standIn.getMode()} onChange={selectMode}>
        {modes.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
    </label>
  );
}
