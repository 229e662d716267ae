h1 {
  margin: 0;
  font-size: 22px;
  font-weight: 800;
}

p {
  margin: 2px 0 0;
  color: var(--text-muted);
}

[role='alert'] {
  color: var(--error);
}

.groups {
  columns: 250px;
  column-gap: 32px;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  break-inside: avoid;
}

legend {
  padding: 16px 0 2px;
  color: var(--accent);
  font-weight: 800;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 32px;
  font-variant-numeric: tabular-nums;
}

select,
input {
  width: 150px;
  margin: 0;
  accent-color: var(--accent);
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

select,
input[type='text'],
footer button {
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

footer {
  display: grid;
  gap: 8px;
  padding-top: 24px;
  break-inside: avoid;
}

footer button {
  height: 36px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
