import {useRef} from 'react';

/** The preview's document picker: sample files, or any file from disk. */
const FileChooser = ({sampleFiles, onChoose}) => {
  const inputRef = useRef(null);

  return (
    <dialog
      id="fileChooser"
      ref={dialog => dialog?.showModal()}
      aria-label="Choose a file"
      onCancel={() => onChoose(null)}>
      <h2>Choose a file</h2>
      {sampleFiles.map(({name, description, createBytes}) => (
        <button
          key={name}
          onClick={() => onChoose(new File([createBytes()], name))}>
          {name} <small>{description}</small>
        </button>
      ))}
      <button onClick={() => inputRef.current.click()}>From disk…</button>
      <button onClick={() => onChoose(null)}>Cancel</button>
      <input
        ref={inputRef}
        type="file"
        hidden
        onChange={event => onChoose(event.target.files[0])}
      />
    </dialog>
  );
};

export default FileChooser;
