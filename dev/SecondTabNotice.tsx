export function SecondTabNotice() {
  return (
    <main className="second-tab">
      <h1>Jeonnal is open in another tab</h1>
      <p>
        Only one tab can use the preview's database. Close the other tab, then reload.
      </p>
      <button type="button" onClick={() => location.reload()}>
        Reload
      </button>
    </main>
  );
}
