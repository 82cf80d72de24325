<!doctype html>
<html lang="en">
  <title>Stamina</title>
  <input type="file" multiple />
  <script type="module" src="./page.ts"></script>
</html>
