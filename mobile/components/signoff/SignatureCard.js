import { BOUNDS } from '@toeboard/core/bounds.js';
import { Field } from '../form/Field.js';
import { Input } from '../form/Input.js';
import { NotSavedNotice } from '../observation/NotSavedNotice.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { SignaturePad } from './SignaturePad.js';

/** @param {{ signature: object }} props `signature` comes from `useSignature`. */
export function SignatureCard({ title, signature, nameRef, isReadOnly, style }) {
  const { svgPath, signerName } = signature.values;
  const clearButton = (
    <Button
      variant="link"
      title="Clear"
      aria-label={`Clear ${title.toLowerCase()} signature`}
      disabled={!svgPath}
      onPress={signature.clear}
    />
  );

  return (
    <Card title={title} action={!isReadOnly && clearButton} style={style}>
      <SignaturePad
        label={`${title} signature pad`}
        path={svgPath}
        onChange={isReadOnly ? null : signature.draw}
      />
      <Field error={signature.lacksName && "Enter the signer's name"}>
        <Input
          ref={nameRef}
          aria-label={`${title} name`}
          placeholder="Signer's name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={BOUNDS.lineLength}
          readOnly={isReadOnly}
          invalid={signature.lacksName}
          value={signerName}
          onChangeText={(name) => signature.change({ signerName: name })}
        />
      </Field>
      {/* Notices stand below the pad, which must not move between two strokes. */}
      {signature.isVoid && !isReadOnly && (
        <Notice message="The inspection changed after this was signed. Please sign again." />
      )}
      <NotSavedNotice draft={signature} />
    </Card>
  );
}
