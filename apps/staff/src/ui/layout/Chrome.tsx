import { GroundContext } from '../theme/styles';
import { Stack, type StackProps } from './Stack';

/** A near-black panel, such as the amount display. All inside it takes colours that suit. */
export function Chrome(props: StackProps) {
  return (
    <GroundContext value="chrome">
      <Stack background="chrome" gap="none" {...props} />
    </GroundContext>
  );
}
