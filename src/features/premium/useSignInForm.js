import { useState } from 'react';
import { usePremiumOperation } from '../../hooks/usePremiumOperation';
import { getPremiumMessage } from '../../utils/premiumMessages';

/**
 * Extends usePremiumOperation with one text field, which shows validation and operation errors.
 * `parseField()` returns the value that `schema` parses, or undefined when the text is invalid.
 */
export const useSignInForm = (schema, initialText = '') => {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState();
  const { runOperation, activeOperation, errorCode } = usePremiumOperation();

  const parseField = () => {
    const { data, error } = schema.safeParse(text);
    setValidationMessage(error?.issues[0].message);
    return data;
  };

  const clearField = () => {
    setText('');
    setValidationMessage(undefined);
  };

  const fieldProps = {
    value: text,
    onChangeText: setText,
    errorMessage: validationMessage ?? (errorCode && getPremiumMessage(errorCode)),
  };

  return { fieldProps, parseField, clearField, runOperation, activeOperation };
};
