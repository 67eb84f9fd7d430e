<!-- Output of `npm run icons`. Do not edit. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="160" android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFCA28" android:pathData="M48 27H52V52A2 2 0 0 1 48 52ZM50 10C58 17 58 25 50 30C42 25 42 17 50 10ZM50 36C42 41 33 40 27 32C35 27 44 28 50 36ZM50 36C56 28 65 27 73 32C67 40 58 41 50 36Z" />
        <path android:fillColor="#ffffff" android:pathData="M19 56H81A31 27 0 0 1 19 56Z" />
    </group>
</vector>
