import TextField from './TextField.js';

export default function VetStep({ form }) {
  return (
    <TextField
      label="Phone number"
      hint="With it, “Call your vet” appears whenever something is urgent."
      optional
      inputMode="tel"
      {...form.field('vetPhone')}
    />
  );
}
