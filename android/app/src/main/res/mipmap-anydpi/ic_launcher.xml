<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <gradient android:angle="315" android:startColor="@color/brand" android:endColor="@color/brand_end" />
        </shape>
    </item>
    <item android:drawable="@drawable/icon_foreground" />
</layer-list>
